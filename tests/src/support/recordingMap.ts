/** A map that draws nothing and keeps what it was last asked to draw. */
export function recordingMap() {
  const MapView = jest.fn((_props) => null);
  return {
    services: { MapView },
    props: () => MapView.mock.lastCall?.[0],
    renders: () => MapView.mock.calls.length,
  };
}
