import { parseRoster } from '@/domain/employees/parseRoster';
import { createFakeFiles, createInputFile } from '@test/fakes/fakeFiles';

import { readRosterText, writeRosterTemplate } from '../rosterFiles';

it('refuses a file over 2 MB without reading it', async () => {
  const file = createInputFile(new Uint8Array(2 * 1024 * 1024 + 1));
  const readSpy = jest.spyOn(file, 'read');

  await expect(readRosterText(file)).rejects.toThrow('2 MB');

  expect(readSpy).not.toHaveBeenCalled();
});

it('reads every column of a filled-in template', async () => {
  const files = createFakeFiles();
  const template = await writeRosterTemplate({ files });
  await template.append(Buffer.from('0036,森川 葵,10,2027-12-31'));
  await template.deliver('save');

  const text = await readRosterText(
    createInputFile(files.deliveredFiles[0].bytes),
  );

  expect(parseRoster(text).rows).toEqual([
    {
      code: '0036',
      leave: { days: 10, expiresOn: '2027-12-31' },
      name: '森川 葵',
    },
  ]);
});
