import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { api, setIsOnline } from '../support/appHarness';
import { buildFixture } from '../support/fixtures';
import { pressButton } from '../support/userActions';
import { launchAsStaff } from './staffHarness';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const IMPORT_ROUTE = 'POST /staff/imports/properties';
const VALID_RESULT = { canImport: true, rowCount: 50_000, createdCount: 50_000 };

const listDryRunFlags = () =>
  api.listRequests(IMPORT_ROUTE).map(({ params }) => Boolean(params.dryRun));

function respondWithResult(result) {
  api.respond(IMPORT_ROUTE, ({ params }) =>
    buildFixture('ImportResultDto', { ...result, isDryRun: Boolean(params.dryRun) }),
  );
}

async function chooseFile({ size = 1_000 } = {}) {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/homes.csv', name: 'homes.csv', size }],
  });
  await launchAsStaff('/staff/imports/properties');
  await pressButton('Choose a CSV file');
}

describe('CSV import', () => {
  it('only previews a chosen file', async () => {
    const previewRows = [buildFixture('ImportPreviewRowDto', { title: 'Birch Cabin' })];
    respondWithResult({ ...VALID_RESULT, previewRows });

    await chooseFile();

    expect(await screen.findByText('Birch Cabin')).toBeOnTheScreen();
    expect(listDryRunFlags()).toEqual([true]);
  });

  it('imports after the preview and shows the result', async () => {
    respondWithResult(VALID_RESULT);
    await chooseFile();

    await pressButton('Import 50,000 properties');

    expect(await screen.findByText('Imported 50,000 properties')).toBeOnTheScreen();
    expect(listDryRunFlags()).toEqual([true, false]);
  });

  it('lists errors by row and column instead of offering the import', async () => {
    const errors = [{ rowNumber: 7, column: 'Baths', value: 'two', reason: 'Enter a number.' }];
    respondWithResult({ canImport: false, createdCount: 5, errorCount: 1, errors });

    await chooseFile();

    expect(await screen.findByText('Row 7 · Baths')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('says that a repeated file has nothing new', async () => {
    respondWithResult({ canImport: true, rowCount: 2, skippedCount: 2 });

    await chooseFile();

    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('shows a header error with the expected columns', async () => {
    api.refuse(IMPORT_ROUTE, { code: 'CSV_INVALID', reason: 'The header row is missing: Baths.' });

    await chooseFile();

    expect(await screen.findByText('The header row is missing: Baths.')).toBeOnTheScreen();
    expect(screen.getByText('Columns it needs')).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    await chooseFile({ size: 11_000_000 });

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(listDryRunFlags()).toEqual([]);
  });

  it('keeps the preview when the picker is canceled', async () => {
    respondWithResult(VALID_RESULT);
    await chooseFile();
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await pressButton('Change');

    expect(screen.getByRole('button', { name: 'Import 50,000 properties' })).toBeOnTheScreen();
  });

  it('never queues an import started offline', async () => {
    respondWithResult(VALID_RESULT);
    await chooseFile();
    await setIsOnline(false);

    await pressButton('Import 50,000 properties');
    await setIsOnline(true);

    expect(listDryRunFlags()).toEqual([true]);
  });
});
