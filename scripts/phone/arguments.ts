/** What to ask of `expo run`. Left alone it makes a debug build, which stops working away from the computer. */
export function runArguments(platform: string, options: string[]): string[] {
  const command = `run:${platform}`;
  if (options.includes('--debug')) return [command, ...options.filter((option) => option !== '--debug')];

  const release = platform === 'ios' ? ['--configuration', 'Release'] : ['--variant', 'release'];
  // With no name, `--device` lists the phones to choose from. Without it, iOS would take a simulator.
  const device = options.some((option) => /^(--device|-d)\b/.test(option)) ? [] : ['--device'];
  return [command, ...release, '--no-bundler', ...options, ...device];
}
