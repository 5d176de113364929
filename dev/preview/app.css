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
