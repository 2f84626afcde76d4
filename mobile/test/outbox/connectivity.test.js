import NetInfo from '@react-native-community/netinfo';
import { watchConnectivity } from '../../src/services/connectivity';
import { setIsServerReachable } from '../../src/stores/connectionStore';

function loseAndRegainServer() {
  setIsServerReachable(false);
  setIsServerReachable(true);
}

describe('a server whose reachability alternates', () => {
  let onResume;
  let stopWatching;

  beforeEach(() => {
    jest.useFakeTimers();
    onResume = jest.fn();
    stopWatching = watchConnectivity(onResume);
    loseAndRegainServer();
    loseAndRegainServer();
    loseAndRegainServer();
  });

  afterEach(() => stopWatching());

  it('resumes immediately only the first time', () => {
    expect(onResume).toHaveBeenCalledTimes(1);
  });

  it('resumes once more after a delay', () => {
    jest.advanceTimersByTime(60_000);

    expect(onResume).toHaveBeenCalledTimes(2);
  });

  it('resumes immediately after the device changes network', () => {
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true });

    loseAndRegainServer();

    expect(onResume).toHaveBeenCalledTimes(2);
  });
});
