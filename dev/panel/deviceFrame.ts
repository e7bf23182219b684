/**
 * Makes `useWindowDimensions` report the body, which panel.css sizes as a phone
 * or a tablet on a wide window. react-native-web reads it from `viewport`.
 */
export function bindViewportToBody(viewport: VisualViewport): void {
  Object.defineProperties(viewport, {
    height: { get: () => document.body.clientHeight / viewport.scale },
    width: { get: () => document.body.clientWidth / viewport.scale },
  });
  new ResizeObserver(() => viewport.dispatchEvent(new Event('resize'))).observe(
    document.body,
  );
}
