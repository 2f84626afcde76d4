import { screen } from '@testing-library/react-native';
import { queryClient } from '../../src/services/queryClient';
import { api, setIsOnline } from '../support/appHarness';
import { buildFixture } from '../support/fixtures';
import { fillField, pressButton, pressDialogButton } from '../support/userActions';
import { buildAction, buildProperty, buildSeekingProperty } from './propertyFixtures';
import { openAsOwner, openProperty, serveProperties } from './propertyHarness';

const STATUS_ROUTE = 'PUT /properties/{id}/status';

const getButton = (name) => screen.getByRole('button', { name });

async function queueBriefEdit() {
  await setIsOnline(false);
  await pressButton('Edit property');
  await fillField('Brief', 'A more discreet brief.');
  await pressButton('Save');
}

describe('My properties', () => {
  it('acceptance check 1: a new account sees the empty state with Add and Claim', async () => {
    await openAsOwner('/properties');

    expect(screen.getByText('Add your first property')).toBeOnTheScreen();
    expect(getButton('Add new')).toBeOnTheScreen();
    expect(getButton('Claim existing')).toBeOnTheScreen();
  });

  it('shows a property with its badges and pitches', async () => {
    serveProperties(buildSeekingProperty({ isPrivate: true, pitchCount: 2, newPitchCount: 1 }));

    await openAsOwner('/properties');

    expect(getButton(/^Hemlock Lodge/)).toHaveTextContent(
      /Milford · 4 bed · sleeps 10.*Private.*Seeking/,
    );
    expect(screen.getByText('2 pitches · 1 new')).toBeOnTheScreen();
  });

  it('offers Add and Claim beside a list', async () => {
    serveProperties(buildProperty());
    await openAsOwner('/properties');

    await pressButton('Add a property');

    expect(getButton('Add new')).toBeOnTheScreen();
    expect(getButton('Claim existing')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it('shows the server’s card, then publishes', async () => {
    await openProperty(buildProperty());
    await pressButton('Preview and publish');
    await screen.findByText('Lakeside A-frame');

    await pressButton('Publish');

    expect(api.listBodies(STATUS_ROUTE)).toEqual([{ status: 'seeking' }]);
    expect(screen.getByText('Seeking')).toBeOnTheScreen();
  });

  it('names what an incomplete draft lacks', async () => {
    const availableActions = [buildAction('publish', 'seeking', 'Choose at least one service.')];

    await openProperty(buildProperty({ availableActions }), '/publish');

    expect(screen.getByText('Choose at least one service.')).toBeOnTheScreen();
    expect(getButton('Publish')).toBeDisabled();
  });

  it('is disabled while an edit is being sent', async () => {
    await openProperty(buildProperty());
    await queueBriefEdit();
    api.deferResponse('PATCH /properties/{id}');
    await setIsOnline(true);

    await pressButton('Preview and publish');

    expect(getButton('Publish')).toBeDisabled();
  });

  it('is disabled while an edit is refused', async () => {
    await openProperty(buildProperty());
    await queueBriefEdit();
    api.refuse('PATCH /properties/{id}', { reason: 'Take your name out of the brief.' });
    await setIsOnline(true);

    await pressButton('Preview and publish');

    expect(screen.getByText('Take your name out of the brief.')).toBeOnTheScreen();
    expect(getButton('Publish')).toBeDisabled();
  });

  it('warns that co-hosts who pitched will see a reopened search', async () => {
    const availableActions = [buildAction('reopen', 'seeking')];

    await openProperty(
      buildProperty({ status: 'matched', pitchCount: 1, availableActions }),
      '/publish',
    );

    expect(getButton('Choose who can’t see it')).toBeOnTheScreen();
  });

  it('needs a connection to reopen a search', async () => {
    const availableActions = [buildAction('reopen', 'seeking')];
    await openProperty(buildProperty({ status: 'closed', availableActions }));
    await pressButton('Reopen search');

    await setIsOnline(false);

    expect(screen.getByText('Publishing needs a connection.')).toBeOnTheScreen();
    expect(getButton('Reopen search')).toBeDisabled();
  });
});

describe('a property’s screen', () => {
  it('closes the search after a confirmation', async () => {
    await openProperty(buildSeekingProperty());
    await pressButton('Close search');
    await screen.findByText(/every open pitch closes/);

    await pressDialogButton('Close search');

    expect(api.listBodies(STATUS_ROUTE)).toEqual([{ status: 'closed' }]);
  });

  it('shows a search as seeking until its queued pause is sent', async () => {
    await openProperty(buildSeekingProperty());
    await setIsOnline(false);

    await pressButton('Pause search');
    await pressDialogButton('Pause search');
    expect(screen.getByText('Seeking')).toBeOnTheScreen();
    await setIsOnline(true);

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  it('deletes the property and returns to the list', async () => {
    await openProperty(buildProperty());

    await pressButton('Delete property');
    await pressDialogButton('Delete property');

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
  });

  it('does not queue a deletion', async () => {
    await openProperty(buildProperty());
    await setIsOnline(false);

    await pressButton('Delete property');
    await pressDialogButton('Delete property');
    await setIsOnline(true);

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(api.listRequests('DELETE /properties/{id}')).toEqual([]);
  });

  it('ends the reveal in its conversation', async () => {
    const revealedCohost = buildFixture('CohostLabelDto', { businessName: 'Twin Pines' });
    await openProperty(buildSeekingProperty({ revealedCohost, revealConversationId: 'chat-1' }));
    await screen.findByText('Revealed to Twin Pines');

    await pressButton('End reveal');
    await pressDialogButton('End reveal');

    expect(api.listRequests('DELETE /conversations/{id}/reveal')).toMatchObject([
      { path: '/conversations/chat-1/reveal' },
    ]);
  });

  it('neither shows nor caches a property that the user can read but does not own', async () => {
    await openProperty(buildProperty({ ownerId: undefined }));

    expect(screen.getByText('Only its owner can manage this property.')).toBeOnTheScreen();
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Hemlock Lodge');
  });
});
