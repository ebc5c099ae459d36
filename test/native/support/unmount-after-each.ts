// Import this before the harness, so that the app unmounts before its database closes.
// The library's own cleanup first yields, which lets timers update state outside `act`.
afterEach(() =>
  jest.requireActual("@testing-library/react-native/pure").cleanup(),
);
