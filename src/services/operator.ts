/** Who publishes this build and runs its server. A field is `null` if its setting is empty. */
export type Operator = { name: string | null; contact: string | null };

export function readOperator(): Operator {
  return {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME?.trim() || null,
    contact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT?.trim() || null,
  };
}
