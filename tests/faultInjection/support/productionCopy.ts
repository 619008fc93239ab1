import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

async function listDependencyNames(workspace: string) {
  const { dependencies } = JSON.parse(await readFile(`${workspace}/package.json`, 'utf8'));
  return Object.keys(dependencies);
}

async function linkPackage(directory: string, packageName: string, targetPath: string) {
  const linkPath = path.join(directory, 'node_modules', packageName);
  await mkdir(path.dirname(linkPath), { recursive: true });
  await symlink(targetPath, linkPath);
}

/**
 * Returns a temporary directory with only the server, the domain and their production dependencies.
 * An import of dev/, tests/ or a development dependency fails there.
 */
export async function createProductionCopy() {
  const directory = await mkdtemp(path.join(tmpdir(), 'zaure-production-'));
  for (const name of ['server', 'domain']) {
    await cp(name, path.join(directory, name), { recursive: true });
  }
  await linkPackage(directory, '@zaure/domain', path.join(directory, 'domain'));

  const packageNames = new Set([
    ...(await listDependencyNames('server')),
    ...(await listDependencyNames('domain')),
  ]);
  for (const packageName of packageNames) {
    const hoistedPath = path.resolve('node_modules', packageName);
    if (packageName.startsWith('@zaure/') || !existsSync(hoistedPath)) continue;
    await linkPackage(directory, packageName, hoistedPath);
  }
  return directory;
}
