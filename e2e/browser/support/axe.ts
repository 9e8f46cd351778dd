import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type { AxeResults } from 'axe-core';

const AXE_SCRIPT = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** Fails on any fault that axe-core finds against WCAG 2.2 AA, or rates serious or critical. */
export async function expectAccessible(page: Page, where?: string) {
  if (!(await page.evaluate('"axe" in window'))) {
    await page.evaluate(await readFile(AXE_SCRIPT, 'utf8'));
  }
  const faults = async () => {
    const { violations } = await page.evaluate<AxeResults>(
      'axe.run({ resultTypes: ["violations"] })',
    );
    return violations
      .filter(
        ({ tags, impact }) =>
          !tags.includes('best-practice') || impact === 'serious' || impact === 'critical',
      )
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      );
  };
  // A control that was just pressed is still dimmed.
  await expect.poll(faults, { message: where }).toEqual([]);
}
