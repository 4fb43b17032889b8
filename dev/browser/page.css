@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

body {
  display: flex;
  background: #000;
  color: #fff;
  color-scheme: dark;
  font-family: Inter-Regular, sans-serif;
  user-select: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#app {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

#app > p {
  margin: auto;
}

/* A tablet's scroll indicators take no width, and its text fields have no outline. */
* {
  scrollbar-width: none;
}

input,
textarea,
[tabindex='-1'] {
  outline: none;
}
