export async function createOperator(_args: string[]): Promise<void> {}
