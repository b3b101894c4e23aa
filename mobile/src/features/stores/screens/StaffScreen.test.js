import { screen, userEvent } from '@testing-library/react-native';

import { StaffScreen } from './StaffScreen';
import { buildInstant, buildOrganizer, buildPage, renderScreen } from '../../../../testing';

const owner = buildOrganizer();
const employee = buildOrganizer({ displayName: null, email: 'sam@example.com' });

async function renderStaff(user) {
  const members = [owner, employee].map(({ id, displayName, email }) => ({
    userId: id,
    displayName,
    email,
    isOwner: id === owner.id,
    joinedAt: buildInstant(),
  }));
  const view = await renderScreen(StaffScreen, {
    user,
    routes: { 'GET /stores/:id/staff': buildPage(members) },
  });
  await screen.findByText('sam@example.com');
  return view;
}

test('offers an employee only to leave', async () => {
  await renderStaff(employee);

  expect(screen.getByRole('button', { name: 'Leave this store' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
});

test('removes nobody when the confirmation is cancelled', async () => {
  const { api } = await renderStaff(owner);
  await userEvent.press(screen.getByRole('button', { name: 'Remove sam@example.com' }));

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(api.getRequests('DELETE /stores/:id/staff/:userId')).toEqual([]);
});
