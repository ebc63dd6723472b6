from typing import Any

from drf_spectacular.openapi import AutoSchema

from config.errors import ErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the error shape to every operation as its default response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ErrorSerializer, "response")
            operation["responses"]["default"] = {
                "description": "An error.",
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation
