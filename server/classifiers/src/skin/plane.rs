//! Single-channel images and masks on the fixed grid in which skin is measured.

use crate::landmarks::{Point, get_bounds};

pub(super) const WIDTH: usize = 256;
pub(super) const HEIGHT: usize = 320;
/// Pixels convolved together. It divides `WIDTH`, and their sums fit in the SIMD registers.
const BLOCK_WIDTH: usize = 32;

/// One value for each pixel of the grid, in row-major order.
#[derive(Clone)]
pub(super) struct Grid<T>(Vec<T>);

pub(super) type Plane = Grid<f32>;
pub(super) type Mask = Grid<bool>;

impl<T: Copy> Grid<T> {
    pub fn new(values: Vec<T>) -> Self {
        assert_eq!(values.len(), WIDTH * HEIGHT, "values must fill the grid");
        Self(values)
    }

    /// Evaluates `compute` at the centre of each pixel.
    pub fn from_fn(compute: impl Fn(Point) -> T) -> Self {
        let get_center = |index| [(index % WIDTH) as f32 + 0.5, (index / WIDTH) as f32 + 0.5];
        Self((0..WIDTH * HEIGHT).map(get_center).map(compute).collect())
    }

    /// Returns the value of a pixel. The grid's border is replicated.
    pub fn get_pixel(&self, column: isize, row: isize) -> T {
        let column = column.clamp(0, WIDTH as isize - 1) as usize;
        let row = row.clamp(0, HEIGHT as isize - 1) as usize;
        self.0[row * WIDTH + column]
    }

    pub fn map<U>(&self, compute: impl Fn(T) -> U) -> Grid<U> {
        Grid(self.0.iter().map(|&value| compute(value)).collect())
    }

    pub fn combine<U: Copy, V>(&self, other: &Grid<U>, compute: impl Fn(T, U) -> V) -> Grid<V> {
        let pairs = self.0.iter().zip(&other.0);
        Grid(pairs.map(|(&left, &right)| compute(left, right)).collect())
    }

    /// Returns the values of the pixels inside `mask`.
    pub fn select(&self, mask: &Mask) -> Vec<T> {
        let pairs = self.0.iter().zip(&mask.0);
        pairs.filter(|pair| *pair.1).map(|pair| *pair.0).collect()
    }
}

impl Plane {
    /// Convolves with a Gaussian of standard deviation `sigma` pixels, with zeros outside the grid.
    pub fn blur(&self, sigma: f32) -> Self {
        let radius = (3.0 * sigma).ceil() as isize;
        let weights =
            (-radius..=radius).map(|offset| (-0.5 * (offset as f32 / sigma).powi(2)).exp());
        let total: f32 = weights.clone().sum();
        self.convolve(&weights.map(|weight| weight / total).collect::<Vec<_>>())
    }

    pub fn subtract(&self, other: &Self) -> Self {
        self.combine(other, |left, right| left - right)
    }

    /// Returns the central differences along the rows and along the columns.
    pub fn compute_gradient(&self) -> [Self; 2] {
        [[1, 0], [0, 1]].map(|[column_step, row_step]| {
            Self::from_fn(|[x, y]| {
                let [column, row] = [x as isize, y as isize];
                let next = self.get_pixel(column + column_step, row + row_step);
                (next - self.get_pixel(column - column_step, row - row_step)) / 2.0
            })
        })
    }

    /// Applies the odd-length `kernel` along the rows and then the columns.
    fn convolve(&self, kernel: &[f32]) -> Self {
        let radius = kernel.len() / 2;
        let mut padded_row = vec![0.0; WIDTH + 2 * radius];
        let mut padded_rows = vec![0.0; WIDTH * (HEIGHT + 2 * radius)];
        let targets = padded_rows.chunks_exact_mut(WIDTH).skip(radius);
        for (source, target) in self.0.chunks_exact(WIDTH).zip(targets) {
            padded_row[radius..radius + WIDTH].copy_from_slice(source);
            convolve_row(target, &padded_row, 1, kernel);
        }
        let mut values = vec![0.0; WIDTH * HEIGHT];
        for (row, target) in values.chunks_exact_mut(WIDTH).enumerate() {
            convolve_row(target, &padded_rows[row * WIDTH..], WIDTH, kernel);
        }
        Self(values)
    }
}

/// Sets `target[index]` to the sum of `kernel[tap] * source[index + tap * stride]`.
fn convolve_row(target: &mut [f32], source: &[f32], stride: usize, kernel: &[f32]) {
    for (block_index, block) in target.chunks_exact_mut(BLOCK_WIDTH).enumerate() {
        let mut totals = [0.0; BLOCK_WIDTH];
        let windows = source[block_index * BLOCK_WIDTH..].windows(BLOCK_WIDTH);
        for (weight, window) in kernel.iter().zip(windows.step_by(stride)) {
            for (total, value) in totals.iter_mut().zip(window) {
                *total += weight * value;
            }
        }
        block.copy_from_slice(&totals);
    }
}

/// A Gaussian blur that reads only the pixels of a mask (normalized convolution).
pub(super) struct MaskedBlur {
    sigma: f32,
    support: Plane,
    coverage: Plane,
}

impl MaskedBlur {
    pub fn new(mask: &Mask, sigma: f32) -> Self {
        let support = mask.map(f32::from);
        let coverage = support.blur(sigma).map(|weight| weight.max(1e-4));
        Self {
            sigma,
            support,
            coverage,
        }
    }

    pub fn apply(&self, plane: &Plane) -> Plane {
        let masked = plane.combine(&self.support, |value, weight| value * weight);
        masked
            .blur(self.sigma)
            .combine(&self.coverage, |sum, weight| sum / weight)
    }
}

impl Mask {
    /// Selects the pixels whose centres are inside the polygon through `points[indices]`.
    pub fn fill_polygon(points: &[Point], indices: &[usize]) -> Self {
        let vertices: Vec<Point> = indices.iter().map(|&index| points[index]).collect();
        let [low, high] = get_bounds(&vertices);
        Self::from_fn(|[x, y]| {
            (low[0]..high[0]).contains(&x)
                && (low[1]..high[1]).contains(&y)
                && is_inside_polygon([x, y], &vertices)
        })
    }

    pub fn count_pixels(&self) -> usize {
        self.0.iter().filter(|&&selected| selected).count()
    }

    /// Returns the share of `region` that this subset of it covers; 0 for an empty region.
    pub fn get_coverage(&self, region: &Self) -> f32 {
        self.count_pixels() as f32 / region.count_pixels().max(1) as f32
    }

    pub fn unite(&self, other: &Self) -> Self {
        self.combine(other, |left, right| left || right)
    }

    pub fn exclude(&self, other: &Self) -> Self {
        self.combine(other, |left, right| left && !right)
    }

    /// Adds every pixel within `radius` pixels of the mask on both axes.
    pub fn dilate(&self, radius: usize) -> Self {
        let neighbour_counts = self.map(f32::from).convolve(&vec![1.0; 2 * radius + 1]);
        neighbour_counts.map(|count| count > 0.0)
    }
}

/// Even-odd rule: counts the edges that a ray to the right of the point crosses.
fn is_inside_polygon([x, y]: Point, vertices: &[Point]) -> bool {
    let edges = vertices.iter().zip(vertices.iter().cycle().skip(1));
    let crossings = edges.filter(|([x0, y0], [x1, y1])| {
        (*y0 > y) != (*y1 > y) && x < x0 + (y - y0) / (y1 - y0) * (x1 - x0)
    });
    crossings.count() % 2 == 1
}
