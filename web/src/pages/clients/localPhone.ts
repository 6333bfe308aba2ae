/** A stored South African number as it is written there: `082 123 4567`. Others keep their country code. */
export const localPhone = (phone: string | null | undefined): string =>
  phone?.replace(/^\+27(\d\d)(\d{3})(\d{4})$/, '0$1 $2 $3') ?? '';
