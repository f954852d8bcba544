import type { Context } from '@homebaker/server';
import type { Sandbox } from '../sandbox';

export async function seedOperator(_ctx: Context, _sandbox: Sandbox): Promise<void> {}
