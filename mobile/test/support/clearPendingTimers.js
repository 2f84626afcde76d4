// The query persister's throttle cannot be cancelled. Its timer would outlive the last test and
// keep the Jest worker from exiting.
const timers = [];
const startTimer = globalThis.setTimeout;

globalThis.setTimeout = (...timerArguments) => {
  const timer = startTimer(...timerArguments);
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
