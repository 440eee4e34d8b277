/** BT.601 luma, as JPEG defines it. It is linear, so the arguments may be sums or differences. */
export function getLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue + 128) >> 8
}
