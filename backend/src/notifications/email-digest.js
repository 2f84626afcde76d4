const FOOTER = 'Open Pinekey to see more. You can turn these e-mails off there, under Account.';

/** Returns `{ subject, text }`. Identical notifications share one paragraph. */
export function buildEmailDigest(notifications) {
  const countByParagraph = new Map();
  for (const { title, body } of notifications) {
    const paragraph = `${title}\n${body}`;
    countByParagraph.set(paragraph, (countByParagraph.get(paragraph) ?? 0) + 1);
  }
  const paragraphs = [...countByParagraph].map(([paragraph, count]) =>
    count > 1 ? paragraph.replace('\n', ` (${count})\n`) : paragraph,
  );
  const summary =
    notifications.length > 1 ? `${notifications.length} updates` : notifications[0].title;
  return { subject: `Pinekey: ${summary}`, text: [...paragraphs, FOOTER].join('\n\n') };
}
