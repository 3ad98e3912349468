@import '../fonts.css';

body {
  display: flex;
  height: 100vh;
  margin: 0;
  color-scheme: light dark;
  background: light-dark(#d8dde5, #070b11);
  color: light-dark(#181b1f, #eef2f6);
  font: 15px/1.4 'Lato-Regular';
}

aside {
  align-content: center;
  width: 220px;
  padding: 32px;
}

h1 {
  margin: 8px 0 0;
  font: 28px 'Lato-Black';
}

p {
  margin: 8px 0 0;
  color: light-dark(#49515d, #a3afbf);
}

fieldset {
  margin: 24px 0 12px;
  padding: 4px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #1c2634);
}

label {
  display: block;
  padding: 12px 8px;
  border-radius: 12px;
  font-family: 'Lato-Bold';
  cursor: pointer;
}

label:has(:checked) {
  background: light-dark(#e6f4ff, #14304b);
  color: light-dark(#0066b2, #6db9ff);
}

button {
  width: 100%;
  height: 52px;
  border: 0;
  border-radius: 16px;
  background: #0066b2;
  color: #fff;
  font: 16px 'Lato-Black';
  cursor: pointer;
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

#stage {
  position: relative;
  flex: 1;
  overflow: clip;
}

#device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 10px solid light-dark(#181b1f, #2c3644);
  border-radius: 32px;
  box-shadow: 0 24px 60px rgb(16 24 40 / 25%);
}
