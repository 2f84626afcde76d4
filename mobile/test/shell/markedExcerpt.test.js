import { buildMarkedExcerpt } from '../../src/utils/form/markedExcerpt';

const formatExcerpt = (text, markedTexts) =>
  buildMarkedExcerpt(text, markedTexts)
    .map((part) => (part.isMarked ? `[${part.text}]` : part.text))
    .join('');

describe('buildMarkedExcerpt', () => {
  it('keeps a short text whole', () => {
    expect(formatExcerpt('Call (570) 555-0142 today.', ['(570) 555-0142'])).toBe(
      'Call [(570) 555-0142] today.',
    );
  });

  it('keeps four words on each side of a marked text', () => {
    expect(formatExcerpt('a b c d e f X g h i j k l', ['X'])).toBe('… c d e f [X] g h i j …');
  });

  it('elides the words between distant marked texts', () => {
    expect(formatExcerpt('X a b c d e f g h i j Y', ['X', 'Y'])).toBe('[X] a b c d … g h i j [Y]');
  });

  it('replaces line breaks with a space', () => {
    expect(formatExcerpt('Hello,\n\nX', ['X'])).toBe('Hello, [X]');
  });
});
