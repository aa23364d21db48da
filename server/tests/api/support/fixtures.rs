//! Valid request bodies, which tests modify.

use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};
use serde_json::{Value, json};
use uuid::Uuid;

pub const CAPTURED_AT: &str = "2026-03-01T10:00:00.000Z";

pub fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    RgbImage::from_pixel(width, height, Rgb([200, 150, 130]))
        .write_to(&mut bytes, format)
        .unwrap();
    bytes.into_inner()
}

pub fn encode_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(width, height, ImageFormat::Jpeg)
}

/// Returns a JPEG of under 1 kB whose header declares 61680 pixels a side.
pub fn build_pixel_bomb() -> Vec<u8> {
    let mut jpeg = encode_jpeg(8, 8);
    let frame_header_index = jpeg
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    jpeg[frame_header_index + 5..frame_header_index + 9].fill(0xf0);
    jpeg
}

/// Points with 17 significant digits, as JavaScript prints them. They do not form a face.
pub fn build_landmarks() -> Value {
    (1..=468)
        .map(|index| json!([f64::from(index) / 469.0, 1.0 / f64::from(index + 1)]))
        .collect()
}

pub fn build_face_scan(photo_key: &str) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "kind": "face",
        "subject": "self",
        "photoKey": photo_key,
        "photoWidth": 64,
        "photoHeight": 48,
        "landmarks": build_landmarks(),
        "captureConditions": {
            "faceWidth": 0.5, "faceWidthPx": 32.5, "yaw": -1.5, "pitch": 2.5, "roll": 0.5,
            "brightness": -1.25, "colorCast": 0.125,
        },
        "capturedAt": CAPTURED_AT,
        "createdAt": CAPTURED_AT,
        "analysisVersion": 1,
        "face": {
            "symmetry": 91.5,
            "goldenDeviationPct": 8.25,
            "proportions": { "lengthWidth": 1.4, "eyeSpacing": 1.2, "noseLip": 1.5, "lipChin": 1.7 },
            "faceShape": "oval",
            "secondFaceShape": "heart",
            "shapeConfidence": 0.7,
            "features": { "eyes": "almond", "lips": "full", "brows": "soft" },
            "attractiveness": 60.0,
            "beautyScore": 80,
        },
        "skin": null,
    })
}

pub fn build_skin_scan(photo_key: &str) -> Value {
    let mut scan = build_face_scan(photo_key);
    scan["kind"] = json!("skin");
    scan["face"] = Value::Null;
    scan["skin"] =
        json!({ "texture": 70, "evenness": 60, "redness": 20, "shine": 30, "tone": "tan" });
    scan
}

pub fn build_mood(label: &str, captured_at: &str) -> Value {
    json!({ "mood": label, "confidence": 0.75, "capturedAt": captured_at, "analysisVersion": 1 })
}

pub fn build_note(text: &str, updated_at: &str) -> Value {
    json!({ "date": "2026-03-01", "text": text, "updatedAt": updated_at })
}

/// Returns `body` with the value at a JSON pointer replaced.
pub fn replace_field(body: &Value, pointer: &str, value: Value) -> Value {
    let mut body = body.clone();
    *body.pointer_mut(pointer).unwrap() = value;
    body
}
