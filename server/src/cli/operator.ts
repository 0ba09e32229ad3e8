import path from 'node:path';
import type { Command as Program } from 'commander';
import type { Command, CommandResult } from '../features/feature.ts';
import { readSettings } from '../settings.ts';
import { commands, dispatchCommand } from '../wiring/commands.ts';

function print(result: CommandResult, json: boolean): void {
  if (json) console.log(JSON.stringify(result));
  else {
    if (result.rows?.length) console.table(result.rows);
    (result.failed ? console.error : console.log)(result.summary);
  }
  if (result.failed) process.exitCode = 1;
}

function addCommand(program: Program, { usage, description, options = {} }: Command): void {
  const parts = usage.split(' ');
  const isArgument = (part: string): boolean => /^[<[]/.test(part);
  const leaf = parts
    .filter((part) => !isArgument(part))
    .reduce(
      (parent, word) => parent.commands.find((child) => child.name() === word) ?? parent.command(word),
      program,
    );
  leaf.description(description).option('--json', 'print the result as JSON');
  if (leaf.parent && leaf.parent !== program)
    leaf.parent.description(leaf.parent.commands.map((child) => child.name()).join(', '));
  for (const argument of parts.filter(isArgument)) leaf.argument(argument);
  for (const [flags, help] of Object.entries(options)) leaf.option(flags, help);
  leaf.action(async () => {
    const { json, ...input } = leaf.opts<Record<string, unknown>>();
    leaf.registeredArguments.forEach((argument, index) => {
      const value: unknown = leaf.processedArgs[index];
      input[argument.name()] =
        typeof value === 'string' && ['file', 'dir'].includes(argument.name()) ? path.resolve(value) : value;
    });
    print(await dispatchCommand(readSettings(process.env), { usage, input }), json === true);
  });
}

export function addOperatorCommands(program: Program): void {
  for (const command of commands) addCommand(program, command);
}
