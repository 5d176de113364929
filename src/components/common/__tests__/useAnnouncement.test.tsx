import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldMessage } from '../../forms/FieldMessage';
import { Banner } from '../Banner';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces the title of a banner once', async () => {
  const { rerender } = await render(<Banner tone="warning" title="Reconnecting" />);
  await rerender(<Banner tone="warning" title="Reconnecting" message="Keep rowing" />);
  expect(announce.mock.calls).toEqual([['Reconnecting']]);
});

it('announces the error of a field, and not its hint', async () => {
  const { rerender } = await render(<FieldMessage hint="From 1 to 9" />);
  await rerender(<FieldMessage hint="From 1 to 9" error="Too large" />);
  expect(announce.mock.calls).toEqual([['Too large']]);
});
