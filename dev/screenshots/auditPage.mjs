import axe from 'axe-core';

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

/** Runs in the page. Lists the controls under 44 points and the text under 12. */
function findUndersizedElements() {
  const isExposed = element =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const describe = element => element.ariaLabel ?? element.textContent.slice(0, 40);
  const controlSelector =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

  const smallControls = [...document.querySelectorAll(controlSelector)]
    .filter(isExposed)
    .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map(
      element => `target-size ${element.offsetWidth}×${element.offsetHeight}: ${describe(element)}`,
    );
  const smallTexts = [...document.querySelectorAll('[dir=auto], text')]
    .filter(isExposed)
    .filter(element => parseFloat(getComputedStyle(element).fontSize) < 12)
    .map(element => `font-size: ${describe(element)}`);
  return [...smallControls, ...smallTexts];
}

/** Returns one line for each accessibility defect of what `page` shows. */
export async function auditPage(page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    runOnly =>
      window.axe.run({ exclude: '[aria-hidden=true]' }, { runOnly, resultTypes: ['violations'] }),
    AXE_RULES,
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`),
    ),
    ...(await page.evaluate(findUndersizedElements)),
  ];
}
