import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { SeededOwner } from '../../dev/demo/seedOwner';
import { seedCall, seedContact } from '../support/app/calls';
import { enterText, openTab, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed, setFault } from '../support/app/server';

describe('Calls', () => {
  const CALLER = '+91 98••••••21';

  async function openCalls(outcome: 'answered' | 'blocked') {
    const owner = await seed.seedOwner(dependencies);
    await seedCall(dependencies, await seed.seedTag(dependencies, owner), '+919812345621', {
      outcome,
    });
    const app = await renderApp({ owner });
    await openTab('Calls');
    await screen.findByText(CALLER);
    return app;
  }

  test('Undo reverses a block', async () => {
    await openCalls('answered');
    await press(`Block ${CALLER}`);
    await screen.findByRole('button', { name: `Unblock ${CALLER}` });
    await press('Undo');
    expect(await screen.findByRole('button', { name: `Block ${CALLER}` })).toBeOnTheScreen();
  });

  test('Undo restores a caller who was unblocked in the Blocked list', async () => {
    await openCalls('blocked');
    await press('Blocked');
    await screen.findByText(/^First call/);
    await press(`Unblock ${CALLER}`);
    await screen.findByText('Nobody is blocked');
    await press('Undo');
    expect(await screen.findByText(/^First call/)).toBeOnTheScreen();
  });

  test('a notice does not start again on the next screen', async () => {
    await openCalls('answered');
    await press(`Block ${CALLER}`);
    await screen.findByRole('button', { name: 'Undo' });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    await waitFor(() =>
      expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/is blocked/)),
    );
    announce.mockClear();

    await press('Blocked');

    await screen.findByText(/^First call/);
    expect(announce).not.toHaveBeenCalled();
  });

  test('Block is disabled offline, with the reason', async () => {
    const { setConnected } = await openCalls('answered');
    await setConnected(false);
    await screen.findByText('Blocking needs the internet.');
    expect(screen.getByRole('button', { name: `Block ${CALLER}` })).toBeDisabled();
  });
});

describe('Emergency contacts', () => {
  async function openContacts(names: string[] = []) {
    const owner = await seed.seedOwner(dependencies);
    for (const [index, name] of names.entries())
      await seedContact(dependencies, owner, { name, priority: index + 1 });
    await renderApp({ owner });
    await openTab('Calls');
    await press(/Emergency contacts/);
    return owner;
  }

  async function submitContact(phone: string) {
    await press('Add contact');
    await enterText('Name', 'Asha');
    await enterText('Mobile number', phone);
    await press('Save');
  }

  async function readContactNames({ ownerId }: SeededOwner) {
    const contacts = dependencies.firestore.collection(`owners/${ownerId}/emergencyContacts`);
    return (await contacts.orderBy('priority').get()).docs
      .map((contact) => contact.get('name'))
      .join();
  }

  test('a new contact appears in the list', async () => {
    await openContacts();
    await submitContact('091234 56780');
    await screen.findByText('Asha added. We sent them a text.');
    expect(await screen.findByText('+91 91234 56780')).toBeOnTheScreen();
  });

  test('the owner is told when the SMS notice fails', async () => {
    await openContacts();
    await setFault('sms', 'permanentFailure');
    await submitContact('91234 56780');
    expect(await screen.findByText(/we could not text them/)).toBeOnTheScreen();
  });

  test('the number of the owner is refused with the reason, and the form keeps its values', async () => {
    const owner = await openContacts();
    await submitContact(owner.phone);
    await screen.findByText(/This is your own number/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
  });

  test('a full list explains why it has no Add button', async () => {
    await openContacts(['Asha', 'Papa', 'Ravi']);
    await screen.findByText(/You can have up to 3 contacts/);
    expect(screen.queryByRole('button', { name: 'Add contact' })).toBeNull();
  });

  test('Up changes the ringing order', async () => {
    const owner = await openContacts(['Asha', 'Papa', 'Ravi']);
    await press('Move Ravi up');
    await waitFor(async () => expect(await readContactNames(owner)).toBe('Asha,Ravi,Papa'));
  });

  test('a contact can be renamed', async () => {
    const owner = await openContacts(['Asha']);
    await press('Edit Asha');
    await enterText('Name', ' Asha  didi ');
    await press('Save');
    await screen.findByText('Saved');
    expect(await readContactNames(owner)).toBe('Asha didi');
  });

  test('a contact is removed after a confirmation', async () => {
    await openContacts(['Asha']);
    await press('Edit Asha');
    await press('Remove contact');
    await press('Remove');
    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });
});
