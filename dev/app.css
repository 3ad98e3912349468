@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  color-scheme: light dark;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * The navigator hides a covered screen with `display: none`, under which a list reads its scroll
 * offset as 0. react-native-web repeats each scroll event after 100 ms, so a list that was covered
 * in that time would render the wrong rows. On a phone, a covered screen keeps its layout.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

/* A phone draws no focus ring around a text input, and its scroll indicators take no width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.notice {
  margin: auto;
  padding: 32px;
  font: 17px/1.4 'Lato-Bold';
  text-align: center;
}

#keyboard {
  position: fixed;
  inset: auto 0 0;
  align-content: center;
  background: light-dark(#d1d5dc, #2b2f36);
  color: light-dark(#3f4651, #b9c0cb);
  font: 13px 'Lato-Bold';
  text-align: center;
}

#vibration {
  position: fixed;
  inset: 0;
  border: 4px solid #f5a524;
  opacity: 0;
  pointer-events: none;
}

.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid light-dark(#0066b2, #6db9ff);
  border-radius: 12px;
  background: light-dark(#e6f4ff, #14304b);
  font: 20px 'Lato-Bold';
}
