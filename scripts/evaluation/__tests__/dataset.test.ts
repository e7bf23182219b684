import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listPhotos, listSubdirectories } from '../dataset';
import { readPhotoFrame } from '../readPhotoFrame';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'clockface-dataset-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writeEmptyFile(name: string): string {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, '');
  return filePath;
}

describe('reading a data set', () => {
  it('lists numbered photos in numeric order', () => {
    const [tenth, second] = ['10.jpg', '2.JPEG'].map(writeEmptyFile);

    expect(listPhotos(directory)).toEqual([second, tenth]);
  });

  it('rejects a directory with only hidden and other files', () => {
    ['._1.jpg', 'notes.txt'].forEach(writeEmptyFile);

    expect(() => listPhotos(directory)).toThrow(
      `${directory} has no .jpg file`,
    );
  });

  it('rejects a missing directory', () => {
    expect(() => listSubdirectories(path.join(directory, 'missing'))).toThrow(
      'missing is not a directory',
    );
  });

  it('rejects a directory without subdirectories', () => {
    expect(() => listSubdirectories(directory)).toThrow('has no subdirectory');
  });

  it('names a file that is not a JPEG', () => {
    expect(() => readPhotoFrame(writeEmptyFile('1.jpg'))).toThrow(
      '1.jpg is not a readable JPEG file',
    );
  });
});
