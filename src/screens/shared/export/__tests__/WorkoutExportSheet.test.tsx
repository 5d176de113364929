import { screen, waitFor } from '@testing-library/react-native';
import { buildDetail } from '../../../../../test/builders';
import { createFakeFileAccess } from '../../../../../test/fakes/fakeFileAccess';
import { renderApp } from '../../../../../test/renderApp';
import { pressButton } from '../../../../../test/userActions';
import type { ShareResult } from '../../../../services/platform/FileAccess';

async function exportWithResult(result: ShareResult) {
  const fileAccess = createFakeFileAccess();
  const shareFile = jest.spyOn(fileAccess, 'shareFile').mockResolvedValue(result);
  const detail = buildDetail();
  await renderApp({
    route: { name: 'Summary', params: { workoutId: detail.workout.id } },
    services: { fileAccess },
    workouts: [detail],
  });
  await pressButton('Export');
  await pressButton(/^TCX/);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
}

it('closes without claiming success when the result of sharing is unknown', async () => {
  await exportWithResult('unknown');

  await waitFor(() => expect(screen.queryByText('Export workout')).toBeNull());
  expect(screen.queryByText('File exported')).toBeNull();
});

it('stays open when sharing is cancelled', async () => {
  await exportWithResult('cancelled');

  await waitFor(() => expect(screen.getByRole('button', { name: /^TCX/ })).toBeEnabled());
});
