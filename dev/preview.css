@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: RobotoMono-Bold;
  src: url('../assets/fonts/RobotoMono-Bold.ttf');
}
@font-face {
  font-family: RobotoSlab-Black;
  src: url('../assets/fonts/RobotoSlab-Black.ttf');
}
@font-face {
  font-family: RobotoSlab-Medium;
  src: url('../assets/fonts/RobotoSlab-Medium.ttf');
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

/* On a phone, a covered screen keeps its layout. The stack's web version removes it, and a list
   whose rows then measure 0 renders every one of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls an `overflow: hidden` box to reveal a control, which a phone never does. */
[data-testid='collection-map'] {
  overflow: clip !important;
}

.preview {
  flex: 1;
  min-width: 0;
  padding: 0 16px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#dfe5e7, #060a0b);
  color: light-dark(#141d1f, #e6edee);
  font: 14px Roboto-Regular;
}
.preview iframe {
  min-width: 0;
  max-height: calc(100% - 32px);
  border: 0;
  border-radius: 24px;
  box-shadow:
    0 0 0 1px #8884,
    0 12px 40px #0003;
}
.preview .portrait {
  width: 390px;
  height: 844px;
}
.preview .landscape {
  width: 844px;
  height: 390px;
}
.preview aside {
  flex: 0 0 340px;
  max-height: calc(100% - 32px);
  overflow-y: auto;
}
.preview h1 {
  margin: 0 0 8px;
  font: 22px RobotoSlab-Black;
}
.preview h2 {
  margin: 16px 0 4px;
  font: 15px RobotoSlab-Medium;
}
.preview p {
  margin: 0 0 4px;
  color: light-dark(#6b4700, #ffd98a);
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
}
.preview select {
  width: 200px;
  padding: 3px;
  font: inherit;
}
.preview pre {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
