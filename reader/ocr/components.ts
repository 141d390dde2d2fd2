/** The groups of touching pixels whose value is over the threshold, each as its pixels' indexes. */
export function components(values: ArrayLike<number>, width: number, threshold: number): number[][] {
  const seen = new Uint8Array(values.length);
  const groups: number[][] = [];
  let members: number[] = [];
  const claim = (at: number) => {
    if (at < 0 || at >= values.length || seen[at] || values[at]! <= threshold) return;
    seen[at] = 1;
    members.push(at);
  };
  for (let start = 0; start < values.length; start++) {
    if (values[start]! <= threshold || seen[start]) continue;
    members = [];
    claim(start);
    for (const at of members) {
      if (at % width > 0) claim(at - 1);
      if (at % width < width - 1) claim(at + 1);
      claim(at - width);
      claim(at + width);
    }
    groups.push(members);
  }
  return groups;
}
