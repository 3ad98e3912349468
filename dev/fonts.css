@font-face {
  font-family: 'Lato-Regular';
  src: url('../src/assets/fonts/Lato-Regular.ttf');
}

@font-face {
  font-family: 'Lato-Bold';
  src: url('../src/assets/fonts/Lato-Bold.ttf');
}

@font-face {
  font-family: 'Lato-Black';
  src: url('../src/assets/fonts/Lato-Black.ttf');
}
