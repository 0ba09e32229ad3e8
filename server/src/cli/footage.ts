import type { Command } from 'commander';

export function addFootageCommands(_program: Command): void {}
