export function feelSuccess() {}

export function feelFailure() {}
