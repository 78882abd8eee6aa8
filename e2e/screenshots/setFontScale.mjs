/** Runs in the page. The size classes of tailwind.config.js are the only rules with a font size. */
function scaleSizeClasses(fontScale) {
  const sizeRules = [...document.styleSheets]
    .flatMap(styleSheet => [...styleSheet.cssRules])
    .filter(rule => rule.selectorText?.startsWith('.text-') && rule.style.fontSize);
  if (sizeRules.length === 0) throw new Error('the page has no .text-* rule with a font size');

  const declareScaled = (style, name) =>
    style.getPropertyValue(name) &&
    `${name}: calc(${style.getPropertyValue(name)} * ${fontScale});`;
  const scaledSheet = new CSSStyleSheet();
  for (const { selectorText, style } of sizeRules) {
    scaledSheet.insertRule(
      `${selectorText} { ${declareScaled(style, 'font-size')} ${declareScaled(style, 'line-height')} }`,
    );
  }
  document.adoptedStyleSheets = [scaledSheet];
}

/**
 * Emulates the phone's text size setting. The preview has neither `maxFontSizeMultiplier` nor
 * `adjustsFontSizeToFit`, so text with those props is larger here than on a phone.
 */
export function setFontScale(page, fontScale) {
  return page.evaluate(scaleSizeClasses, fontScale);
}
