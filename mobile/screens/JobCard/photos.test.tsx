import { Directory, File, Paths } from 'expo-file-system';
import { screen } from '@testing-library/react-native';
import {
  job,
  kill,
  killAndRelaunch,
  launch,
  obstructStorage,
  pass,
  reconnect,
  setAppState,
  startJobOffline,
  tap,
} from '../../testing/app';
import { uploads } from '../../testing/cannedServer';
import { pickedImage, picker } from '../../testing/sensors';

async function openPhotos() {
  await startJobOffline();
  await tap('Photos', 'tab');
}

async function killBehindCamera() {
  await openPhotos();
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await tap('Camera');
  await kill();
}

afterEach(() => jest.restoreAllMocks());

describe('a photo', () => {
  it("arrives through React Native's own encoder, shrunk, after its id", async () => {
    await openPhotos();
    picker.launchCameraAsync.mockResolvedValue(pickedImage('3000x4000'));
    await tap('Camera');
    expect(screen.getByText('Waiting')).toBeVisible();

    await reconnect();
    expect(uploads().map(Object.entries)).toEqual([
      [
        ['id', { content: job().card.photos[0].id }],
        ['file', { content: '1200x1600 jpeg 0.7', type: 'image/jpeg' }],
      ],
    ]);
    expect(screen.getByText('Uploaded')).toBeVisible();
  });

  it('shows as a fault, and not as being offline, when the phone cannot read it', async () => {
    await openPhotos();
    await tap('Camera');
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('EIO (I/O error)'));
    await reconnect();
    expect(screen.getByText('1 change failed – tap to put right')).toBeVisible();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('comes from the gallery when the camera is denied', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openPhotos();
    await tap('Camera');
    await tap('Choose from gallery');
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    expect(job().card.photos).toMatchObject([{ source: 'gallery' }]);
  });

  it('from the camera has no gallery mark, and leaves nothing in the cache folder', async () => {
    await openPhotos();
    const cached = Paths.cache.list().length;
    await tap('Camera');
    expect([job().card.photos[0].source, Paths.cache.list().length]).toEqual([undefined, cached]);
  });

  it('shows and uploads after the cache folder is emptied and an update moves the documents folder', async () => {
    await openPhotos();
    await tap('Camera');
    await kill();
    for (const file of Paths.cache.list()) file.delete();
    const moved = new Directory('file:///mock/updated');
    moved.create({ idempotent: true, intermediates: true });
    for (const folder of Paths.document.list()) await folder.move(moved);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

    await launch();
    await tap(/^JC-00001/);
    await tap('Photos', 'tab');
    const image = screen.getAllByLabelText('Photo 1').find(({ props }) => props.source);
    expect(image.props.source.uri).toMatch(/^file:\/\/\/mock\/updated\//);
    await reconnect();
    expect(uploads()).toMatchObject([{ file: { content: '1600x1200 jpeg 0.7' } }]);
  });

  it('is attached once to its job when the system killed the app behind the camera', async () => {
    await killBehindCamera();
    picker.getPendingResultAsync.mockResolvedValue(pickedImage());
    await launch();
    expect(screen.getByText(/It is now on JC-00001/)).toBeVisible();

    await killAndRelaunch();
    expect(job().card.photos).toHaveLength(1);
    expect(screen.queryByText(/The app closed/)).toBeNull();
  });

  it('is asked for again when the system killed the app and kept no result', async () => {
    await killBehindCamera();
    await launch();
    expect(screen.getByText('Take the photo again')).toBeVisible();
    await tap('Open the photos');
    expect(screen.getByRole('button', { name: 'Camera' })).toBeVisible();
  });

  it.each([
    ['a moment after the start', 0, () => pass(3_000)],
    ['before the app next comes to the front', 60_000, () => setAppState('active')],
  ])('is attached when Android hands it over %s', async (_when, delay, nextChance) => {
    await killBehindCamera();
    await launch();
    await pass(delay);
    picker.getPendingResultAsync.mockResolvedValueOnce(pickedImage());
    await nextChance();
    expect(screen.getByText(/It is now on JC-00001/)).toBeVisible();
    expect(job().card.photos).toHaveLength(1);
  });

  it('that is missing is reported once, and is not lost to the next photo if it comes after all', async () => {
    await killBehindCamera();
    await launch();
    await killAndRelaunch();
    await pass(60_000);
    expect(screen.queryByText(/The app closed/)).toBeNull();

    picker.getPendingResultAsync.mockResolvedValueOnce(pickedImage());
    picker.launchCameraAsync.mockResolvedValue(pickedImage());
    await tap(/^JC-00001/);
    await tap('Photos', 'tab');
    await tap('Camera');
    expect(job().card.photos).toHaveLength(2);
  });

  it('can be saved again, without retaking it, after storage was full', async () => {
    await openPhotos();
    const makeRoom = obstructStorage('full');
    await tap('Camera');
    expect(screen.getByText(/^Not saved/)).toBeVisible();
    await makeRoom();
    await tap('Save again');
    expect([job().card.photos.length, picker.launchCameraAsync.mock.calls.length]).toEqual([1, 1]);
  });

  it('is refused past the twentieth', async () => {
    await openPhotos();
    const assets = Array.from({ length: 21 }, () => pickedImage().assets[0]);
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    await tap('Gallery');
    expect(job().card.photos).toHaveLength(20);
    expect(screen.getByText('A job takes 20 photos. The rest were left out.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });
});
