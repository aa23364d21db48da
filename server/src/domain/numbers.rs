//! Numbers with a range, which is declared once for both validation and the OpenAPI schema.

use lumela_classifiers::LANDMARK_COUNT;
use serde::{Deserialize, Deserializer, Serialize, de};
use utoipa::openapi::RefOr;
use utoipa::openapi::schema::{ObjectBuilder, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

macro_rules! define_bounded_number {
    ($name:ident, $primitive:ty, $schema_type:ident, $min:literal..=$max:literal, $description:literal) => {
        #[doc = $description]
        #[derive(Clone, Copy, Debug, Serialize)]
        pub struct $name(pub $primitive);

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                let value = <$primitive>::deserialize(deserializer)?;
                if ($min..=$max).contains(&value) {
                    Ok(Self(value))
                } else {
                    let name = stringify!($name);
                    Err(de::Error::custom(format!(
                        "{name} must be from {} to {}, got {value}",
                        $min, $max
                    )))
                }
            }
        }

        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                ObjectBuilder::new()
                    .schema_type(Type::$schema_type)
                    .description(Some($description))
                    .minimum(Some($min))
                    .maximum(Some($max))
                    .into()
            }
        }

        impl ToSchema for $name {}
    };
}

define_bounded_number!(Score, u8, Integer, 0..=100, "Whole points.");
define_bounded_number!(
    FractionalScore,
    f64,
    Number,
    0.0..=100.0,
    "Points with a fraction."
);
define_bounded_number!(Confidence, f64, Number, 0.0..=1.0, "Confidence in a label.");
define_bounded_number!(Ratio, f64, Number, 0.0..=100.0, "Quotient of two lengths.");
define_bounded_number!(
    DeviationPercent,
    f64,
    Number,
    0.0..=10_000.0,
    "Deviation in percent."
);
define_bounded_number!(Degrees, f64, Number, -180.0..=180.0, "Angle in degrees.");
define_bounded_number!(
    LogRatio,
    f64,
    Number,
    -20.0..=20.0,
    "Logarithm of a quotient."
);
define_bounded_number!(
    PixelCount,
    u32,
    Integer,
    1..=20_000,
    "Side of an image in pixels."
);
define_bounded_number!(
    PixelLength,
    f64,
    Number,
    0.0..=20_000.0,
    "Length in pixels."
);
define_bounded_number!(
    AnalysisVersion,
    u32,
    Integer,
    0..=1_000_000,
    "Version of the analysis."
);
define_bounded_number!(
    Coordinate,
    f64,
    Number,
    -0.5..=1.5,
    "Fraction of the image's width or height. A landmark can lie outside the image."
);

/// The 468 face mesh points as `[x, y]`, in double precision so that a scan is restored unchanged.
#[derive(Serialize, Deserialize)]
#[serde(try_from = "Vec<[Coordinate; 2]>")]
pub struct Landmarks(Vec<[Coordinate; 2]>);

impl Landmarks {
    pub fn iter_points(&self) -> impl Iterator<Item = [f64; 2]> {
        self.0.iter().map(|[x, y]| [x.0, y.0])
    }
}

impl TryFrom<Vec<[Coordinate; 2]>> for Landmarks {
    type Error = String;

    fn try_from(points: Vec<[Coordinate; 2]>) -> Result<Self, String> {
        match points.len() {
            LANDMARK_COUNT => Ok(Self(points)),
            count => Err(format!(
                "landmarks must have {LANDMARK_COUNT} points, got {count}"
            )),
        }
    }
}

impl PartialSchema for Landmarks {
    fn schema() -> RefOr<Schema> {
        build_array_schema(build_array_schema(Coordinate::schema(), 2), LANDMARK_COUNT)
    }
}

impl ToSchema for Landmarks {}

fn build_array_schema(item: RefOr<Schema>, length: usize) -> RefOr<Schema> {
    utoipa::openapi::ArrayBuilder::new()
        .items(item)
        .min_items(Some(length))
        .max_items(Some(length))
        .into()
}
