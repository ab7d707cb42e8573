@font-face {
  font-family: Geist-Regular;
  src: url('../../apps/mobile/src/assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-Medium;
  src: url('../../apps/mobile/src/assets/fonts/Geist-Medium.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('../../apps/mobile/src/assets/fonts/Geist-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone has no text selection on labels, no scroll bar track and no browser focus ring. */
* {
  scrollbar-width: none;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}
input,
textarea {
  outline: none;
  user-select: text;
}

/* react-native-web snaps with CSS, and ignores `snapToInterval`. */
[data-testid='board-columns'] {
  scroll-padding-left: 20px;
}

/* A browser would scroll instead of passing the touch to the drag gesture. */
[data-testid='stage-drag-handle'] {
  touch-action: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* As in Yoga, a text shrinks only with `flexShrink`, and breaks a word wider than its parent. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
