import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PhotoViewer } from '../../src/components/ui/PhotoViewer';
import { buildFixture } from '../support/fixtures';

function renderViewer(photoCount) {
  const photos = Array.from({ length: photoCount }, () => buildFixture('PhotoDto'));
  render(<PhotoViewer photos={photos} onClose={() => {}} />);
}

const getButton = (name) => screen.getByRole('button', { name });

beforeEach(() => jest.useFakeTimers());

describe('the photo viewer', () => {
  it('zooms on a pinch', async () => {
    renderViewer(1);

    await act(async () => {
      fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 2 }, { scale: 3 }]);
      await jest.runOnlyPendingTimersAsync();
    });

    expect(getButton('Zoom out')).toBeOnTheScreen();
  });

  it('stops paging while zoomed, so that a drag pans the photo', () => {
    renderViewer(2);

    fireEvent.press(getButton('Zoom in'));

    expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false);
  });

  it('shows the next photo whole', () => {
    renderViewer(2);
    fireEvent.press(getButton('Zoom in'));

    fireEvent.press(getButton('Next photo'));

    expect(getButton('Zoom in')).toBeOnTheScreen();
  });
});
