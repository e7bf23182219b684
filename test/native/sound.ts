/** Called with the URI of each sound that plays. */
export const playSound = jest.fn<undefined, [uri: string]>();

/** Like react-native-sound, it loads asynchronously and ignores `play` until then. */
export class MockSound {
  static setCategory = jest.fn();

  private isLoaded = false;
  private readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
    queueMicrotask(() => {
      this.isLoaded = true;
    });
  }

  play() {
    if (this.isLoaded) {
      playSound(this.uri);
    }
  }
}
