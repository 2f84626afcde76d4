import { createPitchText, revisePitchText } from '../../src/utils/pitch/pitchRevision';
import { listPitchWarnings } from '../../src/utils/pitch/pitchWarnings';
import { draftSentences } from './pitchDrafts';

const FEE = { feeModel: 'percent', feeValue: 18 };
const FEE_SENTENCE = 'Our fee is 18% of booking revenue.';
const TERM_VARIANTS = [
  {},
  { feeModel: 'flat', feeValue: 1100, noticeDays: 30, availableFrom: '2027-03-01' },
  { setupFee: 100, isCleaningBilledSeparately: true, noticeDays: 0 },
  { feeModel: 'hourly', services: ['cleaning'], isCleaningBilledSeparately: false },
];

/** Drafts for `oldTerms`, applies `editText`, then revises for `newTerms`. */
function reviseDraft({ oldTerms, editText = (body) => body, newTerms }) {
  const text = createPitchText(draftSentences({ terms: oldTerms }));
  const revisedText = revisePitchText(
    { ...text, body: editText(text.body) },
    draftSentences({ terms: newTerms }),
  );
  return {
    body: revisedText.body,
    warnings: listPitchWarnings({ ...FEE, ...newTerms, ...revisedText }),
  };
}

describe('a change of terms', () => {
  it.each(TERM_VARIANTS)('to %j gives a fresh draft plus the added text', (newTerms) => {
    const editText = (body) => `Good morning! ${body}\n\nMarcus`;
    const expectedBody = editText(createPitchText(draftSentences({ terms: newTerms })).body);

    const results = TERM_VARIANTS.map((oldTerms) => reviseDraft({ oldTerms, editText, newTerms }));

    expect(results).toEqual(TERM_VARIANTS.map(() => ({ body: expectedBody, warnings: [] })));
  });

  it('keeps a reworded fee and warns about it', () => {
    const { body, warnings } = reviseDraft({
      editText: (text) => text.replace(FEE_SENTENCE, 'We take eighteen percent.'),
      newTerms: { feeValue: 20 },
    });

    expect(body).toContain('We take eighteen percent.');
    expect(warnings).toEqual([expect.stringContaining('“Our fee is 20% of booking revenue.”')]);
  });

  it('does not warn about a reworded sentence whose term is unchanged', () => {
    const { warnings } = reviseDraft({
      editText: (text) => text.replace(FEE_SENTENCE, 'We take 18.0 %.'),
      newTerms: { availableFrom: '2027-03-01' },
    });

    expect(warnings).toEqual([]);
  });

  it('warns about the old fee in an added sentence', () => {
    const { warnings } = reviseDraft({
      editText: (text) => `${text} That 18% covers everything.`,
      newTerms: { feeValue: 8 },
    });

    expect(warnings).toEqual(['The text mentions 18%. Your fee is 8% of revenue.']);
  });

  it('warns about a removed term that was reworded', () => {
    const { warnings } = reviseDraft({
      oldTerms: { noticeDays: 30 },
      editText: (text) => text.replace('30 days’', 'a month’s'),
    });

    expect(warnings).toEqual([expect.stringMatching(/notice period.*no longer applies/)]);
  });

  it('warns about a new term that has no paragraph to join', () => {
    const result = reviseDraft({ editText: () => 'My own words.', newTerms: { setupFee: 200 } });

    expect(result).toEqual({
      body: 'My own words.',
      warnings: [expect.stringContaining('setup fee of $200')],
    });
  });
});

it('warns about a fee that was changed only in the text', () => {
  const { warnings } = reviseDraft({ editText: (text) => text.replace('18%', '15%') });

  expect(warnings).toEqual(['The text mentions 15%. Your fee is 18% of revenue.']);
});
