import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { deviceLocale } from '../deviceLocale';
import { haptics } from '../haptics';
import { keepAwake } from '../keepAwake';
import { NativePager } from '../NativePager';

let mockPagerProps;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-GB' }],
}));
jest.mock('react-native-pager-view', () => {
  const { Component } = require('react');
  return class FakePagerView extends Component {
    setPage(position) {
      this.props.onPageSelected({ nativeEvent: { position } });
    }

    render() {
      mockPagerProps = this.props;
      return this.props.children;
    }
  };
});

async function renderPager(props) {
  await render(
    <NativePager initialPageIndex={0} isRightToLeft={false} onPageSelected={jest.fn()} {...props}>
      <View />
      <View />
    </NativePager>,
  );
}

it('keeps the screen awake until deactivated', () => {
  keepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it.each([
  ['light', 'impactLight'],
  ['medium', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('plays the %s haptic as %s', (type, expectedType) => {
  haptics.trigger(type);
  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

it('lists the language tags in order of preference', () => {
  expect(deviceLocale.getLanguageTags()).toEqual(['zh-Hant-TW', 'en-GB']);
});

it('opens the pager on the initial page in the given direction', async () => {
  await renderPager({ initialPageIndex: 1, isRightToLeft: true });
  expect(mockPagerProps).toMatchObject({ initialPage: 1, layoutDirection: 'rtl' });
});

it('reports the page that the pager handle selects', async () => {
  const ref = createRef();
  const onPageSelected = jest.fn();
  await renderPager({ ref, onPageSelected });
  ref.current.setPage(1);
  expect(onPageSelected).toHaveBeenCalledWith(1);
});
