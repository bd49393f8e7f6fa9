import {launch, SYSTEMS} from '../../test/doubles/system';

it.each(SYSTEMS)(
  'hands %s a named UTF-8 file, and resolves when the sheet is dismissed',
  async system => {
    const open = jest.fn(async (_: any) => ({success: false, message: ''}));
    const RNShare = {open, getConstants: () => ({}), isBase64File: () => false};
    launch(system, {RNShare});
    await require('./fileShare').fileShare.share({
      name: 'A/B trips.csv',
      mimeType: 'text/csv',
      text: 'Málaga 🚗',
    });

    const [{urls, filenames}] = open.mock.lastCall!;
    const [, base64] = urls[0].split('data:text/csv;base64,');
    expect(Buffer.from(base64, 'base64').toString()).toBe('Málaga 🚗');
    expect(filenames).toEqual(['A-B trips.csv']);
  },
);
