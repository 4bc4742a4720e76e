@font-face {
  font-family: 'Space Mono';
  font-weight: bold;
  src: url('@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf');
}

body {
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

main {
  position: absolute;
  inset: 8px 0 4px 12px;
  isolation: isolate;
}

.xterm .xterm-viewport {
  overflow: hidden;
  background-color: transparent;
}

.overlay {
  position: absolute;
  inset: 0;
  overflow: hidden scroll;
  overscroll-behavior: none;
  touch-action: pan-y;
  outline: none;
  scrollbar-width: none;
}
