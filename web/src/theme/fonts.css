@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
