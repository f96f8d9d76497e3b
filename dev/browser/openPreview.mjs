// Warnings that libraries print in a browser, whatever the app does.
const LIBRARY_WARNING_PATTERN =
  /props\.pointerEvents is deprecated|style props are deprecated|useNativeDriver|Reduced motion setting|InteractionManager/;

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_WARNING_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
  return problems;
}

function createDriver(page) {
  /** `name` is an exact string or a RegExp. The last match is the one in the topmost sheet. */
  function getControl(name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function waitUntilReady() {
    await page.waitForFunction(() => window.preview?.navigationRef.isReady(), null, {
      timeout: 180000,
    });
  }

  return {
    page,
    consoleProblems: collectConsoleProblems(page),
    getControl,
    waitUntilReady,

    press: (name, role) => getControl(name, role).click(),

    typeText: (label, text) => getControl(label, 'textbox').fill(text),

    /** Types into the number grid's cell of a row and a column. */
    async typeCell(rowName, columnName, text) {
      await page.getByRole('button', { name: `${rowName}, ${columnName}:` }).dispatchEvent('click');
      await page
        .getByRole('textbox', { name: `${rowName}, ${columnName}` })
        .first()
        .fill(text);
    },

    waitForText: text => page.getByText(text).filter({ visible: true }).last().waitFor(),

    navigate: (routeName, params) =>
      page.evaluate(route => window.preview.navigationRef.navigate(...route), [routeName, params]),

    selectRows: (sql, params) =>
      page.evaluate(query => window.preview.services.database.selectRows(...query), [sql, params]),

    /** Returns the id of the row of `tableName` whose name is `name`. */
    async findId(tableName, name) {
      const [row] = await this.selectRows(`SELECT id FROM ${tableName} WHERE name = ?`, [name]);
      return row.id;
    },

    /** Makes `methodName` of the service `serviceName` reject from now on. */
    injectFailure: (serviceName, methodName) =>
      page.evaluate(
        ([service, method]) => {
          window.preview.services.logError = () => {};
          window.preview.services[service][method] = () => Promise.reject(new Error('Injected'));
        },
        [serviceName, methodName],
      ),

    /** Drops a file on the page, the preview's "Open with Tallyside". */
    dropFile: (fileName, content) =>
      page.evaluate(
        ([name, text]) => {
          const dataTransfer = new DataTransfer();
          dataTransfer.items.add(new File([text], name));
          window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
        },
        [fileName, content],
      ),

    async reload() {
      await page.reload();
      await waitUntilReady();
    },

    /** Restarts the app on a fresh copy of `dataset`, which is cheaper than loading the page. */
    async restartApp(dataset) {
      await page.evaluate(name => window.preview.startApp(name), dataset);
      await waitUntilReady();
    },

    waitUntilIdle: () => page.evaluate(() => window.preview.waitUntilIdle()),

    close: () => page.context().close(),
  };
}

/** Opens the preview with `dataset` in a new phone-sized browser context, and returns its driver. */
export async function openPreview(browser, url, { dataset = 'sample', ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const driver = createDriver(await context.newPage());
  await driver.page.goto(`${url}?data=${dataset}`, { timeout: 180000 });
  await driver.waitUntilReady();
  return driver;
}
