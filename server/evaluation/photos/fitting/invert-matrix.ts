import type { Vector } from '../../../src/common/math';

/** Gauss-Jordan elimination. `matrix` must be positive definite, which makes pivoting unnecessary. */
export function invertMatrix(matrix: readonly Vector[]): Float64Array[] {
  const rows = matrix.map(row => Float64Array.from(row));
  for (const [pivotIndex, pivotRow] of rows.entries()) {
    const pivot = pivotRow[pivotIndex]!;
    pivotRow[pivotIndex] = 1;
    pivotRow.set(pivotRow.map(value => value / pivot));
    for (const row of rows.filter(other => other !== pivotRow)) {
      const factor = row[pivotIndex]!;
      row[pivotIndex] = 0;
      addScaledVector(row, pivotRow, -factor);
    }
  }
  return rows;
}

/** Adds `factor` times `vector` to `target`, in place. */
export function addScaledVector(target: Float64Array, vector: Vector, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index]! += factor * vector[index]!;
  }
}
