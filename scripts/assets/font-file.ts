/** The file behind one of the app's font names, such as "Inter_900Black". */
export function fontFile(font: string): string {
  return require.resolve(`@expo-google-fonts/inter/${font.replace('Inter_', '')}/${font}.ttf`);
}
