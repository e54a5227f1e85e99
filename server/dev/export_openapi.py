"""Prints the API's OpenAPI document."""

import json

from dev.serve import create_development_app

if __name__ == "__main__":
    print(json.dumps(create_development_app().openapi(), indent=2))
