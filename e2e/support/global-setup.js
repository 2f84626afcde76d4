import { findChromium } from './chromium';
import { buildServer, buildWebApp } from './npm-scripts';

export default async function buildProduct() {
  // A missing browser is reported before the builds, which take far longer.
  findChromium();
  await Promise.all([buildServer(), buildWebApp()]);
}
