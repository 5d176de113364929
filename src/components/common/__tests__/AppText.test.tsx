import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Label } from '../Label';

async function getLabelStyle(text: string) {
  await render(<Label>{text}</Label>);
  return StyleSheet.flatten(screen.getByText(text).props.style);
}

it.each(['Pace', 'Темп', 'Ρυθμός', 'Nhịp độ'])('sets %s in Inter', async text => {
  expect(await getLabelStyle(text)).toMatchObject({ fontFamily: 'Inter-Bold' });
});

it.each(['الوتيرة', 'गति', 'ペース'])('keeps %s bold in the system font', async text => {
  const { fontFamily, fontWeight } = await getLabelStyle(text);
  expect({ fontFamily, fontWeight }).toEqual({ fontFamily: undefined, fontWeight: '700' });
});

it('does not space the letters of a joined script', async () => {
  expect((await getLabelStyle('الوتيرة')).letterSpacing).toBeUndefined();
});
