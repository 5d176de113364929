@font-face {
  font-family: 'Inter-Regular';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  font-weight: 100 900;
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

/*
 * Roboto is in react-native-web's system font list. Without these faces, Chromium on Linux falls back
 * to Noto Sans Grantha for some Tamil words, and that font has only a few of their letters.
 */
@font-face {
  font-family: 'Roboto';
  font-weight: 100 500;
  src: local('NotoSansTamil-Regular');
  unicode-range: U+0B80-0BFF;
}

@font-face {
  font-family: 'Roboto';
  font-weight: 600 900;
  src: local('NotoSansTamil-Bold');
  unicode-range: U+0B80-0BFF;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #151718;
}

#root {
  display: flex;
}

/* A phone overlays its scroll indicators, so they take no width. */
* {
  scrollbar-width: none;
}
