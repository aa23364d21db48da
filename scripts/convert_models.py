"""Converts two networks of @vladmandic/face-api to the files that Lumela ships.

Usage: python scripts/convert_models.py FACE_API_MODEL_DIRECTORY OUTPUT_DIRECTORY
assets/models/README.md lists the packages that it needs.
"""

import argparse
import json
from pathlib import Path

import numpy as np
import onnx
import tensorflow as tf
from onnx import helper, numpy_helper

MEAN_RGB = np.array([122.782, 117.001, 104.298], np.float32)
INPUT_SCALE = np.array(1 / 255, np.float32)

EMBEDDING_INPUT_SHAPE = [1, 150, 150, 3]
RESIDUAL_BLOCKS = [
    *["conv32_1", "conv32_2", "conv32_3"],
    *["conv64_down", "conv64_1", "conv64_2", "conv64_3"],
    *["conv128_down", "conv128_1", "conv128_2"],
    *["conv256_down", "conv256_1", "conv256_2", "conv256_down_out"],
]

EXPRESSION_INPUT_SHAPE = [1, 112, 112, 3]
EXPRESSION_COUNT = 7
DENSE_BLOCK_COUNT = 4
DENSE_BLOCK_LAYER_COUNT = 4


def load_weights(model_directory, model_name):
    """Returns the float32 tensors of a TensorFlow.js weight file, by name."""
    content = (model_directory / f"{model_name}.bin").read_bytes()
    manifest_path = model_directory / f"{model_name}-weights_manifest.json"
    weights = {}
    offset = 0
    for entry in json.loads(manifest_path.read_text())[0]["weights"]:
        quantization = entry.get(
            "quantization", {"dtype": "float32", "scale": 1, "min": 0}
        )
        value_count = int(np.prod(entry["shape"]))
        stored = np.frombuffer(content, quantization["dtype"], value_count, offset)
        offset += stored.nbytes
        values = stored * quantization["scale"] + quantization["min"]
        weights[entry["name"]] = values.astype(np.float32).reshape(entry["shape"])
    return weights


def apply_scaled_convolution(features, weights, name, stride):
    """A convolution with the affine layer that follows it folded in."""
    scale = weights[f"{name}/scale/weights"]
    kernel = weights[f"{name}/conv/filters"] * scale
    bias = weights[f"{name}/conv/bias"] * scale + weights[f"{name}/scale/biases"]
    padding = "VALID" if stride == 2 else "SAME"
    return tf.nn.bias_add(tf.nn.conv2d(features, kernel, stride, padding), bias)


def pad_to_shape(features, size, channel_count):
    """Appends zeros up to `size` x `size` x `channel_count`."""
    spatial = size - features.shape[1]
    channels = channel_count - features.shape[3]
    if spatial == channels == 0:
        return features
    return tf.pad(features, [[0, 0], [0, spatial], [0, spatial], [0, channels]])


def apply_residual_block(features, weights, name):
    stride = 2 if "down" in name else 1
    branch = apply_scaled_convolution(features, weights, f"{name}/conv1", stride)
    branch = apply_scaled_convolution(tf.nn.relu(branch), weights, f"{name}/conv2", 1)
    if stride == 2:
        features = tf.nn.avg_pool2d(features, 2, 2, "VALID")
    shape = features.shape[1], branch.shape[3]
    return tf.nn.relu(pad_to_shape(features, *shape) + pad_to_shape(branch, *shape))


def compute_embedding(image, weights):
    """dlib's 29-layer ResNet, from RGB values of 0 to 255 to 128 numbers."""
    features = (image - MEAN_RGB) * INPUT_SCALE
    features = apply_scaled_convolution(features, weights, "conv32_down", 2)
    features = tf.nn.max_pool2d(tf.nn.relu(features), 3, 2, "VALID")
    for name in RESIDUAL_BLOCKS:
        features = apply_residual_block(features, weights, name)
    features = tf.nn.avg_pool2d(features, features.shape[1], 2, "VALID")
    # As a 1x1 convolution, since a quantised dense layer needs TensorFlow Lite 2.17.
    return tf.reshape(
        tf.nn.conv2d(features, weights["fc"][None, None], 1, "VALID"), [1, -1]
    )


def convert_embedding_model(weights):
    """Returns a TensorFlow Lite file with 8-bit weights and builtin operators."""
    function = tf.function(lambda image: compute_embedding(image, weights))
    signature = tf.TensorSpec(EMBEDDING_INPUT_SHAPE, tf.float32, "image")
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [function.get_concrete_function(signature)]
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    return converter.convert()


class OnnxGraph:
    """Collects the nodes and constants of an ONNX graph in NCHW layout."""

    def __init__(self):
        self.nodes = []
        self.constants = []

    def add_constant(self, array):
        name = f"constant_{len(self.constants)}"
        self.constants.append(numpy_helper.from_array(array, name))
        return name

    def add_node(self, operator, *inputs, **attributes):
        """`inputs` are tensor names or arrays. Returns the output's name."""
        names = [
            value if isinstance(value, str) else self.add_constant(value)
            for value in inputs
        ]
        output = f"tensor_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, names, [output], **attributes))
        return output

    def add_convolution(self, features, kernel, *bias, stride=1, group=1):
        """`kernel` is OIHW. Pads an even-sized input as TensorFlow's SAME does."""
        padding = kernel.shape[2] - stride
        return self.add_node(
            "Conv",
            features,
            kernel,
            *bias,
            kernel_shape=kernel.shape[2:],
            strides=[stride] * 2,
            pads=[padding // 2] * 2 + [padding - padding // 2] * 2,
            group=group,
        )


def add_separable_convolution(graph, features, weights, name, stride):
    depthwise = weights[f"{name}/depthwise_filter"].transpose(2, 3, 0, 1)
    pointwise = weights[f"{name}/pointwise_filter"].transpose(3, 2, 0, 1)
    features = graph.add_convolution(
        features, depthwise, stride=stride, group=len(depthwise)
    )
    return graph.add_convolution(features, pointwise, weights[f"{name}/bias"])


def add_dense_block(graph, features, weights, block_index):
    prefix = f"dense{block_index}/conv"
    if block_index == 0:
        kernel = weights[f"{prefix}0/filters"].transpose(3, 2, 0, 1)
        bias = weights[f"{prefix}0/bias"]
        features = graph.add_convolution(features, kernel, bias, stride=2)
    else:
        features = add_separable_convolution(graph, features, weights, f"{prefix}0", 2)
    features = total = graph.add_node("Relu", features)
    for layer_index in range(1, DENSE_BLOCK_LAYER_COUNT):
        name = f"{prefix}{layer_index}"
        layer = add_separable_convolution(graph, features, weights, name, 1)
        total = graph.add_node("Add", total, layer)
        features = graph.add_node("Relu", total)
    return features


def convert_expression_model(weights):
    """Returns an ONNX file from RGB values of 0 to 255 to seven probabilities."""
    graph = OnnxGraph()
    features = graph.add_node("Sub", "image", MEAN_RGB)
    features = graph.add_node("Mul", features, INPUT_SCALE)
    features = graph.add_node("Transpose", features, perm=[0, 3, 1, 2])
    for block_index in range(DENSE_BLOCK_COUNT):
        features = add_dense_block(graph, features, weights, block_index)
    features = graph.add_node(
        "AveragePool", features, kernel_shape=[7, 7], strides=[2, 2]
    )
    features = graph.add_node("Flatten", features)
    logits = graph.add_node("Gemm", features, weights["fc/weights"], weights["fc/bias"])
    softmax = helper.make_node("Softmax", [logits], ["output"], axis=1)

    float_type = onnx.TensorProto.FLOAT
    model = helper.make_model(
        helper.make_graph(
            [*graph.nodes, softmax],
            "face_expression",
            [
                helper.make_tensor_value_info(
                    "image", float_type, EXPRESSION_INPUT_SHAPE
                )
            ],
            [
                helper.make_tensor_value_info(
                    "output", float_type, [1, EXPRESSION_COUNT]
                )
            ],
            graph.constants,
        ),
        opset_imports=[helper.make_opsetid("", 13)],
        ir_version=7,
    )
    onnx.checker.check_model(model, full_check=True)
    return model.SerializeToString()


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    embedding = load_weights(arguments.model_directory, "face_recognition_model")
    expression = load_weights(arguments.model_directory, "face_expression_model")
    outputs = {
        "face_embedding.tflite": convert_embedding_model(embedding),
        "face_expression.onnx": convert_expression_model(expression),
    }
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for file_name, content in outputs.items():
        (arguments.output_directory / file_name).write_bytes(content)


if __name__ == "__main__":
    main()
