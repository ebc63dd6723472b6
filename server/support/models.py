from talks.models import Turn


class ReportedReply(Turn):
    """A turn as support sees it. The admin lists only turns with a report."""

    class Meta:
        proxy = True
        verbose_name_plural = "reported replies"
