import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildCohost } from '../discovery/discoveryFixtures';
import { api, launchApp, setIsOnline } from '../support/appHarness';
import { buildCard, buildCohostUser, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';

describe('reporting', () => {
  const targetId = randomUUID();
  const launchReport = () =>
    launchApp({ user: buildOwner(), path: `/report/conversation/${targetId}` });

  it('sends a report written offline after reconnecting', async () => {
    await launchReport();
    await setIsOnline(false);
    await pressControl('radio', 'Scam or fraud');
    await fillField('Tell us more', 'Asked for a wire transfer.');
    await pressButton('Send report');

    await setIsOnline(true);

    expect(api.listBodies('POST /reports')).toEqual([
      {
        targetType: 'conversation',
        targetId,
        category: 'scam',
        note: 'Asked for a wire transfer.',
      },
    ]);
  });

  it('requires a category', async () => {
    await launchReport();

    await pressButton('Send report');

    expect(screen.getByRole('alert', { name: 'Choose one.' })).toBeOnTheScreen();
  });

  it('says that staff will read a reported conversation', async () => {
    await launchReport();

    expect(screen.getByText(/lets our team read this conversation/)).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  async function openProfileMenu(user) {
    const cohost = buildCohost();
    api.respond('GET /cohosts/{id}', cohost);
    await launchApp({ user, path: `/cohosts/${cohost.id}` });
    await pressButton('More options');
  }

  it('tells an owner that all conversations end at once', async () => {
    await openProfileMenu(buildOwner());

    await pressButton(/^Block /);

    expect(screen.getByText(/All your conversations with them end at once/)).toBeOnTheScreen();
  });

  it('sends only the property id when a co-host blocks an owner', async () => {
    const card = buildCard();
    api.respond('GET /property-cards/{propertyId}', card);
    await launchApp({ user: buildCohostUser(), path: `/cards/${card.propertyId}` });
    await pressButton('More options');

    await pressButton(/^Block /);
    await pressDialogButton('Block');

    expect(api.listRequests('POST /blocks')[0].body).toEqual({ propertyId: card.propertyId });
  });

  it('is not queued offline', async () => {
    await openProfileMenu(buildOwner());
    await setIsOnline(false);
    await pressButton(/^Block /);
    await pressDialogButton('Block');

    await setIsOnline(true);

    expect(api.listRequests('POST /blocks')).toEqual([]);
  });

  it('is not offered to a visitor', async () => {
    await openProfileMenu();

    expect(screen.queryByRole('button', { name: /^Block / })).toBeNull();
  });
});
