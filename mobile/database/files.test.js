import { File, Paths } from 'expo-file-system';
import { files } from './files.js';
import { openFolder } from './folder.js';

const download = (...chunks) => ({
  read: async (onChunk) => chunks.forEach((chunk) => onChunk(Uint8Array.from(chunk))),
});

test('a photo is copied out of the camera’s cache, found by its relative name, and removed', async () => {
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write(Uint8Array.of(1, 2, 3));
  const folder = openFolder(files, 'account/photos');
  await folder.copyIn(shot.uri, 'one.jpg');
  await folder.copyIn(shot.uri, 'one.jpg');
  shot.delete();

  expect(await folder.list()).toEqual([{ name: 'one.jpg', size: 3 }]);
  expect([...(await new File(await folder.uriOf('one.jpg')).bytes())]).toEqual([1, 2, 3]);
  await folder.remove(['one.jpg', 'never-there.jpg']);
  expect(await folder.uriOf('one.jpg')).toBeNull();
});

test('a download that is cut off never passes for the photo', async () => {
  const folder = openFolder(files, 'account/cache');
  const cutOff = {
    read: (onChunk) =>
      download([1])
        .read(onChunk)
        .then(() => Promise.reject(new Error('Cut off'))),
  };
  await expect(folder.receive('site/two.jpg', cutOff)).rejects.toThrow('Cut off');
  expect(await folder.uriOf('site/two.jpg')).toBeNull();

  await folder.receive('site/two.jpg', download([1], [2, 3]));
  expect(await folder.list()).toEqual([{ name: 'site/two.jpg', size: 3 }]);
});

test.each(['Block [A].csv', 'Pier^2 {east} 100% #3.zip', 'Façade 裂缝.xlsx'])(
  'the export %s keeps its name, at an address that Android can parse',
  async (name) => {
    const uri = await files.receiveTemporary(name, download([1, 2]));
    // The characters of a path in RFC 2396, which java.net.URI follows.
    expect(uri).toMatch(/^file:([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/);
    expect(new File(uri).name).toBe(name);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2]);
  },
);
