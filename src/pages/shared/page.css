@font-face {
  font-family: 'Space Mono';
  src: url('@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: 'Space Mono', monospace;
  /* Space Mono would join "fi" and "fl" into one cell. */
  font-variant-ligatures: none;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
