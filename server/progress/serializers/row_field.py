from functools import cache
from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from pydantic import TypeAdapter, ValidationError
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue
from pydantic_core import core_schema
from rest_framework import serializers


@cache
def get_adapter(row_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(row_type)


class RowField(serializers.Field):
    """A type of `progress.rows`. A nested serializer would take most of a large batch's time."""

    def __init__(self, row_type: type) -> None:
        super().__init__()
        self.row_type = row_type
        self.adapter = get_adapter(row_type)

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        try:
            return self.adapter.validate_python(data)
        except ValidationError as error:
            field_errors = {
                str(item["loc"][0]) if item["loc"] else "non_field_errors": [item["msg"]]
                for item in error.errors()
            }
            raise serializers.ValidationError(field_errors) from None

    def to_representation(self, value: dict[str, Any]) -> dict[str, Any]:
        """Leaves out the keys of `value` that the row type does not declare."""
        return self.adapter.dump_python(value, mode="json", by_alias=True)


class OpenApiSchemaGenerator(GenerateJsonSchema):
    """OpenAPI 3.0 has `nullable` where JSON Schema has the type `null`."""

    def nullable_schema(self, schema: core_schema.NullableSchema) -> JsonSchemaValue:
        return {**self.generate_inner(schema["schema"]), "nullable": True}

    def field_title_should_be_set(self, schema: Any) -> bool:
        return False


class RowFieldExtension(OpenApiSerializerFieldExtension):
    """Describes a `RowField` as a component: `CardRow` becomes `Card`."""

    target_class = RowField

    def get_name(self) -> str:
        return self.target.row_type.__name__.removesuffix("Row")

    def map_serializer_field(self, auto_schema: AutoSchema, direction: str) -> dict[str, Any]:
        schema = self.target.adapter.json_schema(
            ref_template="#/components/schemas/{model}", schema_generator=OpenApiSchemaGenerator
        )
        for name, definition in schema.pop("$defs", {}).items():
            auto_schema.registry.register_on_missing(
                ResolvedComponent(name, ResolvedComponent.SCHEMA, definition, name)
            )
        return schema
